<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Ebba</title>
    <style>
      @font-face {
        font-family: Roboto-Regular;
        src: url('../../src/assets/fonts/Roboto-Regular.ttf');
      }
      @font-face {
        font-family: Roboto-Medium;
        src: url('../../src/assets/fonts/Roboto-Medium.ttf');
      }
      @font-face {
        font-family: Roboto-Bold;
        src: url('../../src/assets/fonts/Roboto-Bold.ttf');
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A sheet focuses its scroll view when it opens. */
      [tabindex]:not([role], input, textarea) {
        outline: none;
      }
      .scaled-text {
        font-size: var(--font-size) !important;
        line-height: var(--line-height) !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
