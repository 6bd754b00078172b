<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Keyfolio</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }

      /* `?insets` overrides the element that safe-area-context measures. */
      .phone-insets > [style*='safe-area-inset'] {
        padding: 54px 0 34px !important;
      }
      @media (orientation: landscape) {
        .phone-insets > [style*='safe-area-inset'] {
          padding: 0 59px 21px !important;
        }
      }

      /* The remaining rules make browser controls behave as they do on iOS. */
      * {
        scrollbar-width: none;
      }
      /* A covered screen keeps its size, or its list would mount every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      textarea {
        field-sizing: content;
      }
      div:has(> input[role='switch']) {
        width: 51px !important;
        height: 31px !important;
      }
      div:has(> input[role='switch']) > :nth-child(1) {
        height: 100%;
        border-radius: 16px !important;
      }
      div:has(> input[role='switch']) > :nth-child(2) {
        width: 27px !important;
        height: 27px !important;
        margin-left: 2px !important;
        margin-top: 2px;
        background-color: white !important;
      }
      div:has(> input[role='switch']:checked) > :nth-child(2) {
        margin-left: -29px !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/main.bundle?platform=web&dev=true&minify=false"></script>
  </body>
</html>
