<!doctype html>
<html lang="uk">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#FAF6EE" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#171412" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/192.png" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #faf6ee;
      }
      #root {
        display: flex;
      }
      /* Drawn only to warm the code up: the keyboard must not reach it. */
      #warm-up {
        visibility: hidden;
      }
      /* The navigator hides a covered screen with display: none, in which a list measures its rows as empty and loses its place. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
        content-visibility: hidden;
      }
      /* It leaves the other tabs in the page, where the keyboard would reach them. */
      #root [aria-hidden='true'] [role='main'] {
        visibility: hidden;
        content-visibility: hidden;
      }
      /* Inside the control, where the edge of a list cannot cut it off. */
      :focus-visible:not(span) {
        outline-offset: -2px;
      }
      h1:focus {
        outline: none;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #171412;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Щоб читати довідник, увімкніть JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
