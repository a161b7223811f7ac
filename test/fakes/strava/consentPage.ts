/** The form posts to the page's own URL, whose query holds the authorization request. */
export const CONSENT_PAGE = `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Fake Strava</title>
    <style>
      body { max-width: 24rem; margin: auto; padding: 24px; background: #FFFFFF;
        font: 16px/1.5 system-ui, sans-serif; }
      h1 { line-height: 1.2; }
      form { display: grid; gap: 16px; }
      [name=athlete], button { box-sizing: border-box; width: 100%; padding: 12px; font: inherit; }
      [value=authorize] { border: 0; background: #C23F00; color: #FFFFFF; font-weight: 600; }
    </style>
  </head>
  <body>
    <p>Fake Strava, for development</p>
    <h1>Authorize Bunchline to connect to Strava</h1>
    <form method="post">
      <label>Athlete <input name="athlete" value="Test Athlete" required></label>
      <label><input type="checkbox" name="scope" value="activity:read" checked> View data about your activities</label>
      <label><input type="checkbox" name="scope" value="activity:write" checked> Upload your activities to Strava</label>
      <button name="decision" value="authorize">Authorize</button>
      <button name="decision" value="cancel" formnovalidate>Cancel</button>
    </form>
  </body>
</html>`;
