.desktop {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: #dde4e5;
  color: #111827;
  font: 14px Inter-Regular;

  iframe {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border: 0;
    border-radius: 40px;
    background: #fff;
    box-shadow: 0 12px 40px #06302e33;
  }

  aside {
    width: 300px;
    max-height: 100vh;
    overflow-y: auto;
  }

  h1 {
    font: 20px Comfortaa-Bold;
  }

  section {
    display: grid;
    grid-template-columns: 100%;
    gap: 10px;
    margin-bottom: 12px;
    padding: 16px;
    border-radius: 16px;
    background: #fff;
  }

  h2 {
    margin: 0;
    color: #5b6670;
    font: 13px Inter-SemiBold;
  }

  section > :is(div, label, form) {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
  }

  code,
  input,
  select,
  button,
  ::file-selector-button {
    min-width: 0;
    font: inherit;
  }

  input:not([type='checkbox'], [type='file']),
  select,
  button,
  ::file-selector-button {
    padding: 6px 10px;
    border: 1px solid #dfe6e7;
    border-radius: 10px;
    background: #f6f9f9;
    color: inherit;
  }

  input:not([type='checkbox']) {
    flex: 1;
  }

  input {
    accent-color: #008b8b;
  }

  button,
  ::file-selector-button {
    flex: none;
    background: #e2f9f6;
    color: #00706f;
    font-family: Inter-SemiBold;
    cursor: pointer;
  }

  code,
  output {
    user-select: all;
  }

  output {
    color: #00706f;
    font-family: Inter-Bold;
    white-space: nowrap;
  }
}
