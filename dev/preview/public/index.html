<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Huelark</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overscroll-behavior: none;
      }
      body {
        overflow: clip;
        -webkit-touch-callout: none;
      }
      #root {
        display: flex;
        background: #fff;
      }
      #root :not(input, textarea) {
        user-select: none;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      .system-bar {
        display: none;
      }
      dialog {
        width: 280px;
        padding: 20px;
        border: 0;
        border-radius: 16px;
        font: 15px/21px Inter-Regular;
        overflow-wrap: anywhere;
      }

      /* A 390 × 844 pt phone with a status bar and a home indicator. */
      @media (min-width: 600px) {
        html {
          width: 390px;
          height: min(844px, 100vh - 40px);
          margin: max(20px, 50vh - 422px) auto 0;
          overflow: hidden;
          background: #e9e9eb;
        }
        body {
          border-radius: 44px;
          box-shadow:
            0 0 0 8px #1a1a1a,
            0 24px 60px rgb(0 0 0 / 25%);
          /* Makes the phone the containing block of fixed elements. */
          transform: translateZ(0);
        }
        /* react-native-safe-area-context reads the insets from this probe. */
        body > div[style*='safe-area-inset'] {
          padding: 47px 0 34px !important;
        }
        .system-bar {
          display: block;
          position: fixed;
          pointer-events: none;
        }
        #status-bar {
          top: 16px;
          left: 44px;
          font: 16px/20px Inter-SemiBold;
        }
        #home-indicator {
          bottom: 8px;
          left: 128px;
          width: 134px;
          height: 5px;
          border-radius: 3px;
          background: #1a1a1a;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="status-bar" class="system-bar" aria-hidden="true">9:41</div>
    <div id="home-indicator" class="system-bar"></div>
  </body>
</html>
