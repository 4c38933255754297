{{if eq .Data "confirm"}}
<p>{{.Translate "notification.unsubscribe.explanation"}}</p>
<form method="post">
  <button>{{.Translate "notification.unsubscribe.submit"}}</button>
</form>
{{else if eq .Data "done"}}
<p class="success" role="status">{{.Translate "notification.unsubscribe.done"}}</p>
{{else}}
<p class="error" role="alert">{{.Translate "notification.unsubscribe.invalid"}}</p>
{{end}}
