import {Component, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {forgetAddress} from '@/device/pageAddress';
import {EmptyView} from './EmptyView';
import {Button} from './Buttons';
import {TriangleAlert} from './icons';

/** Turns a fault in a screen into a way to start again, in place of a blank page. */
export class CrashBoundary extends Component<{children: ReactNode}, {crashed: boolean}> {
  override state = {crashed: false};

  static getDerivedStateFromError(): {crashed: boolean} {
    return {crashed: true};
  }

  private readonly startAgain = (): void => {
    forgetAddress();
    this.setState({crashed: false});
  };

  override render(): ReactNode {
    if (!this.state.crashed) {
      return this.props.children;
    }
    return (
      <View role="main" style={styles.centre}>
        <EmptyView
          icon={TriangleAlert}
          tone="red"
          title="Something went wrong"
          message="What you saved is safe on this device."
        >
          <Button label="Start again" onPress={this.startAgain} />
        </EmptyView>
      </View>
    );
  }
}

const styles = StyleSheet.create({centre: {flex: 1, justifyContent: 'center'}});
