package config_test

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/config"
)

func setValidEnvironment(t *testing.T) {
	t.Setenv("DATABASE_URL", "postgres://localhost/foyer")
	t.Setenv("JWT_SECRET", "0123456789abcdef0123456789abcdef")
	t.Setenv("PUBLIC_URL", "https://foyer.example/")
	t.Setenv("STORAGE_URL", "file:///var/lib/foyer")
	t.Setenv("TRUSTED_PROXIES", "127.0.0.1, 10.0.0.0/8")
}

func TestLoadServerReadsProxyAddressesAndRanges(t *testing.T) {
	setValidEnvironment(t)

	server, err := config.LoadServer()

	require.NoError(t, err)
	assert.Equal(t, []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32"), netip.MustParsePrefix("10.0.0.0/8")}, server.TrustedProxies)
}

func TestLoadServerNamesInvalidVariable(t *testing.T) {
	for _, variable := range []struct{ name, value string }{
		{"DATABASE_URL", ""},
		{"JWT_SECRET", ""},
		{"JWT_SECRET", "short"},
		{"PUBLIC_URL", "http://foyer.example"},
		{"STORAGE_URL", "mem://"},
		{"TLS_CERT_FILE", "certificate.pem"},
		{"TRUSTED_PROXIES", ""},
		{"TRUSTED_PROXIES", "proxy.example"},
	} {
		t.Run(variable.name+"="+variable.value, func(t *testing.T) {
			setValidEnvironment(t)
			t.Setenv(variable.name, variable.value)

			_, err := config.LoadServer()

			assert.ErrorContains(t, err, variable.name)
		})
	}
}
