<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Horses and ponies for sale and loan across the UK." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f3f5f9" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#151820" media="(prefers-color-scheme: dark)" />
    <title>Horse Marketplace</title>
    <script src="/headStart.js" defer></script>
    <link rel="preload" href="/icons.woff2" as="font" type="font/woff2" crossorigin />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f3f5f9;
        -webkit-font-smoothing: antialiased;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #151820;
        }
      }
      #root {
        display: flex;
      }
      /* On a poor signal the app's code takes many seconds to arrive. A quick start never shows this. */
      #root:empty::before {
        content: 'Loading Horse Marketplace…';
        margin: auto;
        font:
          600 1rem system-ui,
          sans-serif;
        animation: wait 1.5s step-end;
      }
      @keyframes wait {
        from {
          opacity: 0;
        }
      }
      * {
        scrollbar-width: thin;
      }
      /* This pink keeps a contrast of 3 on the page, on cards and on the navigation, in both schemes. */
      :where(:focus-visible) {
        outline: 2px solid #f34770;
        outline-offset: 2px;
        scroll-margin: 8px;
      }
      video:focus-visible {
        outline-offset: -3px;
      }
      input {
        text-overflow: ellipsis;
      }
      /* A text input's frame shows its focus, and a landing is not a control. */
      [data-landing],
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
      }
      /* The navigator takes a covered screen out of the layout, where a long list would measure zero and lose its place. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
      }
      /* `content-visibility` would be quicker, but Chromium sometimes leaves it on after its rule stops matching. */
      [data-covered] {
        visibility: hidden;
      }
      @font-face {
        font-family: Icons;
        src: url('/icons.woff2') format('woff2');
        font-display: block;
      }
      [data-glyph] {
        display: inline-block;
        flex: none;
        width: 1em;
        height: 1em;
        font-family: Icons;
        font-weight: 400;
        line-height: 1;
        user-select: none;
      }
      [data-glyph]::before {
        content: attr(data-glyph);
      }
    </style>
  </head>
  <body>
    <noscript>Horse Marketplace needs JavaScript. Please turn it on and reload the page.</noscript>
    <div id="root"></div>
  </body>
</html>
