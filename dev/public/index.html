<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kshetra preview</title>
    <link rel="icon" href="data:," />
    <style>
      html, body { height: 100%; margin: 0; overflow: hidden; }
      #root { display: flex; position: relative; height: 100%; max-width: 480px; margin: auto; }
      /* A multiline input on a phone is as tall as its text. */
      textarea { field-sizing: content; }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview.bundle?platform=web&dev=true" defer></script>
