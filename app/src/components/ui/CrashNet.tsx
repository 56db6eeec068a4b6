import {Component, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {forgetAddress} from '../../device/pageAddress';
import {Blank} from './Blank';
import {Button} from './Buttons';
import {TriangleAlert} from './glyphs';

/** Turns a fault in a screen into a way to start again, in place of a blank page. */
export class CrashNet extends Component<{children: ReactNode}, {crashed: boolean}> {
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
        <Blank
          glyph={TriangleAlert}
          tone="red"
          title="Something went wrong"
          message="What you saved is safe on this device."
        >
          <Button label="Start again" onPress={this.startAgain} />
        </Blank>
      </View>
    );
  }
}

const styles = StyleSheet.create({centre: {flex: 1, justifyContent: 'center'}});
