<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Authorise Voral</title>
    <style>
      :root {
        color-scheme: light dark;
        --accent: #d43f00;
        --border: light-dark(#d9d9de, #3a3a40);
        --muted: light-dark(#5c5c66, #b0b0b8);
      }
      body {
        max-width: 26rem;
        margin: 0 auto;
        padding: 2rem 1.5rem;
        background: Canvas;
        font:
          1rem/1.4 system-ui,
          sans-serif;
      }
      h1 {
        margin: 0.5rem 0 1.5rem;
        font-size: 1.5rem;
        line-height: 1.2;
      }
      p,
      legend {
        margin: 0;
        padding: 0;
        color: var(--muted);
        font-size: 0.875rem;
      }
      fieldset {
        margin: 0 0 1.5rem;
        padding: 0;
        border: 0;
      }
      label {
        display: flex;
        gap: 0.75rem;
        align-items: center;
        min-height: 3.5rem;
        border-bottom: 1px solid var(--border);
      }
      input {
        flex: none;
        width: 1.375rem;
        height: 1.375rem;
        margin: 0;
        accent-color: var(--accent);
      }
      button {
        width: 100%;
        min-height: 3rem;
        margin-bottom: 0.75rem;
        border: 1px solid var(--border);
        border-radius: 0.375rem;
        background: none;
        font: inherit;
        font-weight: 600;
        cursor: pointer;
      }
      button[value='allow'] {
        border: 0;
        background: var(--accent);
        color: white;
      }
      button:active {
        opacity: 0.7;
      }
    </style>
  </head>
  <body>
    <p>Sample Strava</p>
    <h1>Authorise Voral to connect to Strava</h1>
    <form method="post">
      <fieldset>
        <legend>Voral will be able to:</legend>
        <label
          ><input type="checkbox" checked disabled />View your public profile and routes
          (required)</label
        >
        <label><input type="checkbox" name="private" checked />View your private routes</label>
      </fieldset>
      <button name="decision" value="allow">Authorise</button>
      <button name="decision" value="deny">Cancel</button>
    </form>
    <p>This page stands in for Strava during development. No real account is involved.</p>
  </body>
</html>
