<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Ebba preview</title>
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        gap: 40px;
        align-items: center;
        justify-content: center;
        min-height: 100dvh;
        margin: 0;
        font:
          15px/1.4 system-ui,
          sans-serif;
        background: light-dark(#f1ede7, #212428);
      }
      iframe {
        width: 390px;
        height: min(844px, 94dvh);
        border: 8px solid #241f2b;
        border-radius: 32px;
      }
      form {
        display: grid;
        gap: 12px;
        width: 260px;
        padding-bottom: 24px;
      }
      label,
      #samples {
        display: grid;
        gap: 6px;
      }
      button,
      select {
        padding: 8px;
        font: inherit;
      }
      h1 {
        margin: 0;
        font-size: 20px;
      }
      @media (max-width: 600px) {
        iframe {
          width: 100vw;
          height: 100dvh;
          border: 0;
          border-radius: 0;
        }
      }
    </style>
  </head>
  <body>
    <iframe title="Ebba" src="./app.html"></iframe>
    <form id="panel"></form>
    <script type="module" src="./panel.tsx"></script>
  </body>
</html>
