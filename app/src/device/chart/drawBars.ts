import {BarChart} from 'echarts/charts';
import {GridSimpleComponent} from 'echarts/components';
import {init, use as include} from 'echarts/core';
import {LabelLayout} from 'echarts/features';
import {CanvasRenderer} from 'echarts/renderers';
import type {BarPicture} from './barPicture';

include([BarChart, GridSimpleComponent, LabelLayout, CanvasRenderer]);

const CHARACTER_WIDTH = 7;

function optionFor({bars, look}: BarPicture, width: number): Record<string, unknown> {
  const longest = Math.max(...bars.map(bar => Math.max(bar.label.length, bar.valueText.length)));
  const sideways = (longest + 1) * CHARACTER_WIDTH > width / bars.length;
  const text = {color: look.text, fontFamily: `${look.font}, sans-serif`, fontSize: 12};
  const names = {
    type: 'category',
    data: bars.map(bar => bar.label),
    inverse: sideways,
    axisTick: {show: false},
    axisLine: {lineStyle: {color: look.axis}},
    axisLabel: sideways ? {...text, width: width * 0.35, overflow: 'truncate'} : text,
  };
  const amounts = {type: 'value', show: false, max: 'dataMax'};
  const valueRoom = Math.max(...bars.map(bar => bar.valueText.length)) * CHARACTER_WIDTH + 12;
  const label = {
    ...text,
    position: sideways ? 'right' : 'top',
    formatter: ({dataIndex}: {dataIndex: number}) =>
      bars[dataIndex]?.value ? bars[dataIndex].valueText : '',
  };
  const last = look.fills.length - 1;
  const borderRadius = last > 0 ? 0 : sideways ? [0, 6, 6, 0] : [6, 6, 0, 0];
  return {
    animation: false,
    grid: {left: 0, bottom: 4, top: sideways ? 0 : 24, right: sideways ? valueRoom : 0},
    xAxis: sideways ? amounts : names,
    yAxis: sideways ? names : amounts,
    series: look.fills.map((color, part) => ({
      type: 'bar',
      stack: 'whole',
      silent: true,
      barMaxWidth: sideways ? 20 : 40,
      data: bars.map(bar => bar.parts?.[part] ?? bar.value),
      itemStyle: {color, borderRadius},
      labelLayout: {hideOverlap: true},
      label: {...label, show: part === last},
    })),
  };
}

/** Draws on a canvas, where text can only be text, and follows the element's size until undone. */
export function drawBars(element: HTMLElement, picture: BarPicture): () => void {
  const chart = init(element, null, {width: 1, height: 1});
  const watcher = new ResizeObserver(() => {
    const {clientWidth: width, clientHeight: height} = element;
    if (width > 0 && picture.bars.length > 0) {
      chart.resize({width, height});
      chart.setOption(optionFor(picture, width), true);
    }
  });
  watcher.observe(element);
  return () => {
    watcher.disconnect();
    chart.dispose();
  };
}
