{{if .Data.IsAccepted}}
<p class="success" role="status">{{.Translate "deletion.page.accepted"}}</p>
{{else}}
{{with .Data.ErrorKey}}
<p class="error" role="alert">{{$.Translate .}}</p>
{{end}}
<p>{{.Translate "deletion.page.immediate"}}</p>
{{end}}
<p>{{.Translate "deletion.page.erased"}}</p>
<p>{{.Translate "deletion.retained"}}</p>
{{if not .Data.IsAccepted}}
<form method="post">
  <label>
    {{.Translate "deletion.page.email"}}
    <input name="email" value="{{.Data.Email}}" inputmode="email" autocomplete="username" autocapitalize="none" required>
  </label>
  <label>
    {{.Translate "deletion.page.password"}}
    <input name="password" type="password" autocomplete="current-password" required>
  </label>
  <button class="danger">{{.Translate "deletion.page.submit"}}</button>
</form>
{{end}}
<p><a href="/privacy">{{.Translate "privacy.page.title"}}</a></p>
