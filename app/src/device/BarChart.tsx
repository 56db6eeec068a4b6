import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {WebView} from 'react-native-webview';
import {colors} from '@/theme/tokens';
import {barPicture, type Bar, type BarChartProps} from './chart/barPicture';

export type {Bar};

/** Babel puts chart/webViewPage.ts here, bundled with echarts. */
declare const __CHART_SCRIPT__: string;

function pageFor(chart: BarChartProps): string {
  // With "<" escaped, no name can close the script that it sits in.
  const picture = JSON.stringify(barPicture(chart)).replace(/</g, '\\u003c');
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'">
<body style="margin: 0; height: 100vh; overflow: hidden">
<script>const picture = ${picture};</script>
<script>${__CHART_SCRIPT__}</script>`;
}

export function BarChart(chart: BarChartProps): ReactElement {
  const {label, height} = chart;
  return (
    <View accessible role="img" aria-label={label} pointerEvents="none" style={{height}}>
      <WebView
        aria-hidden
        source={{html: pageFor(chart)}}
        originWhitelist={['*']}
        scrollEnabled={false}
        style={styles.page}
      />
    </View>
  );
}

const styles = StyleSheet.create({page: {backgroundColor: colors.clear}});
