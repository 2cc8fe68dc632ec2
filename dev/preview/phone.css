html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* As on a phone, a covered screen keeps its size, which a panel that mounts there measures. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* The status bar and the home indicator are drawn for a dark screen, and inverted for a light one. */
:root:not(.dark-appearance) {
  --system-bar-filter: invert(1);
}

.system-bars::before,
.system-bars::after {
  position: fixed;
  z-index: 2;
  filter: var(--system-bar-filter, none);
  pointer-events: none;
}

.system-bars::before {
  content: '9:41';
  top: 16px;
  right: 26px;
  left: 32px;
  background: url('/status-icons.svg') right center no-repeat;
  color: #eee;
  font: 15px Inter-SemiBold;
}

.system-bars::after {
  content: '';
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #eee;
}

.system-overlay {
  position: fixed;
  inset: 0;
  z-index: 1;
  display: flex;
  padding-top: 56px;
  background: #0006;
  color: #111827;
  font: 15px/1.4 Inter-Regular;

  section {
    display: flex;
    flex: 1;
    flex-direction: column;
    overflow: hidden auto;
    border-radius: 12px 12px 0 0;
    background: #f2f2f7;
  }

  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding-left: 16px;
    font-family: Inter-SemiBold;
  }

  h2,
  p {
    margin: 16px 16px 8px;
    overflow-wrap: anywhere;
    color: #5b6670;
    font: inherit;
  }

  button,
  label {
    position: relative;
    padding: 14px 16px;
    border: 0;
    background: none;
    color: #0a60d0;
    font: inherit;
    text-align: left;
    cursor: pointer;
  }

  section > :is(button, label) {
    margin: 0 16px 6px;
    border-radius: 10px;
    background: #fff;
  }

  input[type='file'] {
    position: absolute;
    inset: 0;
    opacity: 0;
  }
}
