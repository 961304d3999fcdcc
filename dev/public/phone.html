<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Yonday preview</title>
  <style>
    body {
      display: grid;
      place-items: center;
      height: 100vh;
      margin: 0;
      background: #dde1d8;
    }
    iframe {
      width: 390px;
      height: min(844px, 94vh);
      border: 0;
      border-radius: 32px;
      box-shadow: 0 12px 48px #0003;
    }
  </style>
  <iframe title="Yonday" src="/" allow="clipboard-write"></iframe>
</html>
