<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <!-- When its stream breaks, the Firestore SDK would ask an outside host for a picture. -->
    <meta http-equiv="Content-Security-Policy" content="img-src 'self' blob: data:" />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#111923" />
    <title>Middlewatch</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: #0a0f16;
        color: #d9e1ea;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-color: #243142 transparent;
        scrollbar-width: thin;
      }
      :where(:focus-visible) {
        outline: 2px solid #62a8e8;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Middlewatch needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
