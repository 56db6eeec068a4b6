<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#E2E9F2" />
    <title>Machine Maintenance</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      @import './page.css';
    </style>
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <noscript>Machine Maintenance needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
