<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="robots" content="noindex" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#0B1630" />
    <meta property="og:site_name" content="Evensides" />
    <meta property="og:title" content="Are you playing?" />
    <meta property="og:description" content="See the teams and reply In, Maybe or Out." />
    <title>Evensides</title>
    <link rel="icon" href="/public-page/favicon.png" />
    <link rel="stylesheet" href="/public-page/page.css" />
    <script defer src="/public-page/main.js"></script>
  </head>
  <body>
    <div id="root"></div>
    <noscript><p class="footer">Turn on JavaScript to see this match and reply.</p></noscript>
  </body>
</html>
