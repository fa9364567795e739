<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Protocol PDF</title>
    <style>
      body {
        margin: 0;
        background: #f5f5f5;
        color: #333;
        font: 16px sans-serif;
      }
      main.zoomed {
        width: 220%;
      }
      canvas {
        display: block;
        width: 100%;
        margin-bottom: 8px;
        background: #fff;
      }
      p {
        margin: 0;
        padding: 16px;
        text-align: center;
      }
      button {
        position: fixed;
        right: 16px;
        bottom: 16px;
        min-height: 48px;
        padding: 0 20px;
        border: 0;
        border-radius: 24px;
        background: #0071ce;
        color: #fff;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <p role="status">Loading…</p>
    <main></main>
    <button hidden>Zoom in</button>
  </body>
</html>
