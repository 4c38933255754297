<p>{{.Translate "invitation.page.introduction"}}</p>
<p class="code">{{.Data.FormattedCode}}</p>
<a class="button" href="foyer://join/{{.Data.Code}}">{{.Translate "invitation.page.open"}}</a>
<h2>{{.Translate "invitation.page.install_heading"}}</h2>
<p>{{.Translate "invitation.page.install"}}</p>
