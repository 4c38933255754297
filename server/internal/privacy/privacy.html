{{range .Data}}
<h2>{{$.Translate (printf "privacy.page.%s.title" .)}}</h2>
<p>{{$.Translate (printf "privacy.page.%s.text" .)}}</p>
{{end}}
<p><a href="/delete-account">{{.Translate "deletion.page.title"}}</a></p>
