<!doctype html>
<html lang="{{.Locale}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{.Title}} · Foyer</title>
  <style>
    /* The colours of the app's themes. */
    :root {
      color-scheme: light dark;
      --page: #fff; --card: #fff; --field: #f6f6f6; --border: #e7e7e7; --text: #252525; --muted: #6d6d6d;
      --header: #0065f4; --primary: #0065f4; --on-primary: #fff; --primary-tint: #edf8ff; --link: #0851c5;
      --danger: #82181a; --danger-tint: #fdeded; --success: #007a2d; --success-tint: #e8f9ee;
    }
    @media (prefers-color-scheme: dark) {
      :root {
        --page: #121212; --card: #1e1e1e; --field: #282828; --border: #333; --text: #f3f3f3; --muted: #a8a8a8;
        --header: #0d479b; --primary: #3996ff; --on-primary: #04172f; --primary-tint: #12263f; --link: #8cc2ff;
        --danger: #ffa3a3; --danger-tint: #3d1a1a; --success: #6edc96; --success-tint: #12301d;
      }
    }
    * { box-sizing: border-box; }
    body { margin: 0; font: 16px/1.5 Inter, system-ui, sans-serif; color: var(--text); background: var(--page); }
    header { padding: 32px 16px 56px; background: var(--header); color: #fff; font-size: 24px; font-weight: 700; text-align: center; }
    main { width: min(560px, 100% - 32px); margin: -28px auto 32px; padding: 24px; border: 1px solid var(--border); border-radius: 16px; background: var(--card); box-shadow: 0 2px 8px #00000014; }
    h1 { margin: 0 0 12px; font-size: 24px; line-height: 32px; }
    h2 { margin: 24px 0 4px; font-size: 18px; }
    a { color: var(--link); }
    label { display: block; margin-top: 16px; font-weight: 600; }
    input { width: 100%; height: 52px; margin-top: 6px; padding: 0 16px; border: 1px solid var(--muted); border-radius: 16px; background: var(--field); color: inherit; font: inherit; font-weight: 400; }
    button, .button { display: block; width: 100%; margin-top: 24px; padding: 14px 24px; border: 0; border-radius: 26px; background: var(--primary); color: var(--on-primary); font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
    button.danger { background: #b91c1c; color: #fff; }
    .error, .success { padding: 12px 16px; border-radius: 16px; }
    .error { background: var(--danger-tint); color: var(--danger); }
    .success { background: var(--success-tint); color: var(--success); }
    .code { padding: 16px; border-radius: 16px; background: var(--primary-tint); font-size: 28px; font-weight: 700; letter-spacing: 4px; text-align: center; }
  </style>
</head>
<body>
  <header>Foyer</header>
  <main>
    <h1>{{.Title}}</h1>
    {{template "content" .}}
  </main>
</body>
</html>
