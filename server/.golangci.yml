version: '2'
run:
  build-tags: [faults]
linters:
  enable:
    - errorlint
    - gocritic
    - nilerr
    - revive
    - testifylint
    - unconvert
    - usestdlibvars
  settings:
    errcheck:
      exclude-functions:
        - (*github.com/coder/websocket.Conn).CloseNow
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [foyer]
issues:
  max-issues-per-linter: 0
  max-same-issues: 0
