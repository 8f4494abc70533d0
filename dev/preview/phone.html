<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Frostcall preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 0;
        height: 100vh;
        display: grid;
        place-items: center;
        background: #dde3ec;
      }
      iframe {
        width: 390px;
        height: min(844px, 96vh);
        border: 0;
        border-radius: 28px;
        box-shadow: 0 16px 48px rgb(15 23 42 / 25%);
      }
    </style>
  </head>
  <body>
    <iframe title="Frostcall" src="/"></iframe>
  </body>
</html>
