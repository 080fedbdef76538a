<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f1e4c3" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1c1512" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon-32.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>Piano Sheet Music</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: light-dark(#f1e4c3, #1c1512);
        /* Two quick taps on a key or on the tempo must not zoom the page. */
        touch-action: manipulation;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
