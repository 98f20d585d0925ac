<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
    <meta name="color-scheme" content="light dark">
    <meta name="theme-color" content="#F3F3F1" media="(prefers-color-scheme: light)">
    <meta name="theme-color" content="#121315" media="(prefers-color-scheme: dark)">
    <meta name="description" content="Book motorcycle maintenance, follow it live and keep your bike's history.">
    <title>Kickstand</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml">
    <link rel="apple-touch-icon" href="/icon-192.png">
    <link rel="manifest" href="/manifest.webmanifest">
    <link rel="preload" href="../../../node_modules/@fontsource-variable/inter/files/inter-latin-wght-normal.woff2" as="font" type="font/woff2" crossorigin>
    <style>
      @font-face { font-family: Inter; font-weight: 100 900; font-display: swap; src: url("../../../node_modules/@fontsource-variable/inter/files/inter-latin-wght-normal.woff2"); }
      :root { --ground: #F3F3F1; --accent: #B4430E; }
      @media (prefers-color-scheme: dark) { :root { --ground: #121315; --accent: #F2803F; } }
      html, body, #root { height: 100%; margin: 0; }
      body { overflow: hidden; overscroll-behavior: none; background: var(--ground); -webkit-font-smoothing: antialiased; }
      #root { display: flex; }
      #root:empty { background: url("/favicon.svg") center / 64px no-repeat; }
      :where(:focus-visible) { outline: 2px solid var(--accent); outline-offset: 2px; }
    </style>
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Kickstand needs JavaScript.</noscript>
  </body>
</html>
