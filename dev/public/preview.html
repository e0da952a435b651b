<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Tallymate preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      #root {
        position: relative;
        display: flex;
        overflow: hidden;
      }
      nav {
        display: none;
      }
      /* A covered native screen or tab is detached but keeps the layout that its list measures. */
      #root [aria-hidden='true'][style*='display: none'],
      #root [style*='z-index: -1'] {
        display: flex !important;
        content-visibility: hidden;
      }
      /* Native text inputs have no focus ring, and a multiline one grows with its content. */
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      span {
        text-underline-offset: 0.2em;
        text-decoration-thickness: 0.14em;
      }

      @media (min-width: 720px) {
        body {
          display: flex;
          align-items: center;
          justify-content: center;
          gap: 48px;
          background: light-dark(#c9d2cc, #050908);
        }
        #root {
          width: 390px;
          height: min(844px, 100vh - 32px);
          border: 8px solid #10201c;
          border-radius: 28px;
        }
        nav {
          display: grid;
          gap: 10px;
          font:
            15px Figtree_500Medium,
            sans-serif;
        }
        nav a {
          color: light-dark(#08503a, #5be3a7);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <nav aria-label="Preview options">
      <strong>Tallymate preview</strong>
      <a href="?">Your own data</a>
      <a href="?fixture=sample">Sample data</a>
      <a href="?fixture=longText">Longest text</a>
      <a href="?fixture=longLists">Many categories and members</a>
      <a href="?fixture=large">Very large data</a>
      <a href="?fixture=sample&permission=denied">Notifications denied</a>
      <a href="?fixture=sample&storage=failing">Saving fails</a>
      <a href="?storage=corrupt">Damaged storage</a>
    </nav>
    <script src="/dev/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
