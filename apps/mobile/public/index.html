<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#faf8f4" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#12101a" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #faf8f4;
      }
      #root {
        display: flex;
      }
      /* On a slow link, the mark shows until the app has something to draw. */
      #root:empty {
        background: url('/icons/192.png') center / 72px no-repeat;
      }
      :focus-visible:not(input, textarea) {
        outline: 2px solid #7b6ff0;
        outline-offset: -2px;
      }
      [data-decoration]::before {
        content: attr(data-decoration);
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #12101a;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
