<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Arzi</title>
    <style>
      html {
        height: 100%;
        background: #dce5e0;
      }
      /* The transform keeps fixed-position sheets and dialogs inside the phone-width column. */
      body {
        height: 100%;
        max-width: 420px;
        margin: 0 auto !important;
        overflow: clip;
        transform: translateZ(0);
        box-shadow: 0 0 32px rgb(0 0 0 / 15%);
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* As on a phone: inputs grow with their text and draw their own focus border. */
      textarea {
        field-sizing: content;
      }
      input,
      textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
