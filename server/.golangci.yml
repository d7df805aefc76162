version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - modernize
    - nilerr
    - revive
    - testifylint
    - unconvert
    - unparam
    - usetesting
  settings:
    depguard:
      rules:
        production:
          files: ['!**/dev/**', '!**/apitest/**', '!**/dbtest/**', '!$test']
          deny:
            - { pkg: nightpin.app/server/dev, desc: production code links nothing from dev/ }
            - { pkg: nightpin.app/server/internal/apitest, desc: it is for tests }
            - { pkg: nightpin.app/server/internal/db/dbtest, desc: it is for tests }
            - { pkg: github.com/alicebob/miniredis, desc: it is a stand-in }
        features:
          files:
            - '**/internal/**'
            - '!**/internal/{apitest,app,httpapi,pages,realtime,telemetry}/**'
            - '!$test'
          deny:
            - { pkg: net/http, desc: feature packages know nothing of HTTP }
            - { pkg: nightpin.app/server/internal/httpapi, desc: handlers call features }
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [nightpin.app/server]
