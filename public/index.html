<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F5F5F5" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121512" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch.png" />
    <style>
      :root {
        --page: #f5f5f5;
        --surround: #e6eae6;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --page: #121512;
          --surround: #080a08;
        }
      }
      html {
        height: 100%;
        overflow: hidden;
        background: var(--page);
      }
      body {
        height: 100%;
        margin: 0 auto;
        background: var(--page);
      }
      #root {
        display: flex;
        height: 100%;
      }
      div:has(> [data-cell]) {
        reading-flow: source-order;
      }
      @media (min-width: 600px) {
        html {
          background: var(--surround);
        }
        /* Containment keeps dialogs, which are fixed to the body, inside the column too. */
        body {
          width: 430px;
          contain: strict;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Expiry Tracker needs JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
