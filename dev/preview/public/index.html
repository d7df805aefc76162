<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/favicon.svg" />
    <style>
      html,
      body {
        height: 100%;
        overflow: hidden;
        /* Otherwise a rightward drag navigates back. */
        overscroll-behavior: none;
      }
      body {
        background: #0a0a0f;
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* A phone draws a caret in a focused field, and no ring. */
      input:not([type='date'], [type='time']),
      textarea {
        outline: none;
      }
      @media (min-width: 600px) {
        html {
          background: #1b1a23;
        }
        html body {
          width: 390px;
          margin: 0 auto;
          overflow: clip;
          box-shadow:
            0 0 0 1px #ffffff1a,
            0 0 80px #0008;
          /* Makes the column the containing block of modals, which have a fixed position. */
          contain: layout;
        }
      }
      /* A phone keeps the layout of a covered screen, and with it a list's scroll position. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <!-- The load event waits for these, so a screenshot never shows a half-loaded map. -->
    <img src="/map-dark.png" alt="" hidden />
    <img src="/map-light.png" alt="" hidden />
  </body>
</html>
