const {buildSync} = require('esbuild');

/** The phone's chart page with the parts of echarts that it uses, as one script. */
module.exports = buildSync({
  entryPoints: [require.resolve('../src/device/chart/webViewPage.ts')],
  bundle: true,
  minify: true,
  write: false,
  target: 'es2018',
  define: {'process.env.NODE_ENV': '"production"'},
}).outputFiles[0].text;
