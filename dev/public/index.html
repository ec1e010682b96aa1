<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        height: 100%;
        background: #453b39;
      }
      /* A phone-wide column. The transform also confines modals, which are position: fixed. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto !important;
        overflow: hidden;
        transform: translateZ(0);
        -webkit-font-smoothing: antialiased;
        /* Korean wraps between words on a phone; see src/components/koreanText.ts. */
        word-break: keep-all;
      }
      #root {
        display: flex;
        height: 100%;
      }
      * {
        scrollbar-width: none;
      }
      /* A multiline TextInput grows with its text on a phone. */
      textarea {
        field-sizing: content;
      }
      /* An iPhone's insets. A page cannot set env(), so this sets the padding that measures it. */
      body > [style*="safe-area-inset"] {
        padding: 47px 0 34px !important;
      }
      /* The home indicator, so that content under it is noticed. */
      body::after {
        content: "";
        position: fixed;
        z-index: 10000;
        bottom: 8px;
        left: calc(50% - 67px);
        width: 134px;
        height: 5px;
        border-radius: 3px;
        background: #8888;
        pointer-events: none;
      }
      /* Stands in for system UI, such as the share sheet. */
      .preview-notice {
        position: fixed;
        z-index: 10000;
        inset: auto 16px 40px;
        padding: 14px 16px;
        border-radius: 14px;
        background: #1c1917;
        color: #fafaf9;
        font: 14px/1.4 system-ui;
        pointer-events: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
