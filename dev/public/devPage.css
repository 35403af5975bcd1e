html,
body,
#root {
  display: flex;
  width: 100%;
  height: 100%;
  margin: 0;
  overflow: hidden;
}
.dev-loading {
  margin: auto;
  font:
    16px system-ui,
    sans-serif;
}

/* A narrow window is the phone. A wide one frames the app and shows the controls beside it. */
.dev-page,
.dev-phone {
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
}
.dev-phone {
  position: relative;
  flex-direction: column;
  overflow: clip;
}
.dev-controls {
  display: none;
}

/* A browser scrolls a sheet's container to reveal a control while the sheet slides in; a phone cannot. */
[role='dialog'] > div > div {
  overflow: clip;
}

@media (min-width: 900px) {
  .dev-page {
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #cbd5e1;
  }
  .dev-phone {
    flex: 0 0 390px;
    height: min(844px, 100vh - 24px);
    border-radius: 24px;
    box-shadow: 0 12px 40px rgb(15 23 42 / 35%);
  }
  .dev-page:has([data-background='true']) .dev-phone::after {
    content: 'The app is in the background';
    position: absolute;
    inset: 0;
    display: grid;
    place-content: center;
    background: rgb(0 0 0 / 85%);
    color: white;
    font:
      16px system-ui,
      sans-serif;
  }
  .dev-controls {
    display: grid;
    gap: 10px;
    width: 340px;
    max-height: calc(100vh - 24px);
    overflow-y: auto;
    color: #0f172a;
    font:
      13px system-ui,
      sans-serif;
  }
  .dev-controls fieldset {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    margin: 0;
    padding: 10px 14px;
    border: 0;
    border-radius: 12px;
    background: white;
  }
  .dev-controls legend {
    float: left;
    width: 100%;
    padding: 0;
    font-weight: 700;
  }
  .dev-controls p {
    width: 100%;
    margin: 0;
    color: #475569;
  }
  .dev-controls label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    width: 100%;
  }
  .dev-controls select,
  .dev-controls button {
    min-width: 130px;
    padding: 4px 8px;
    border: 1px solid #cbd5e1;
    border-radius: 6px;
    background: #f1f5f9;
    font: inherit;
  }
}
