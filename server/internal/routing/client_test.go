package routing

import (
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestGetClientAddress(t *testing.T) {
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8")}
	for name, test := range map[string]struct{ peer, forwardedFor, expected string }{
		"ignores the header of an untrusted peer": {"192.0.2.1:4000", "198.51.100.7", "192.0.2.1"},
		"follows a chain of trusted proxies":      {"10.0.0.1:4000", "198.51.100.7, 10.0.0.2", "198.51.100.7"},
		"ignores entries that the client sent":    {"10.0.0.1:4000", "203.0.113.9, 198.51.100.7", "198.51.100.7"},
		"uses the proxy without a valid header":   {"10.0.0.1:4000", "unknown", "10.0.0.1"},
	} {
		t.Run(name, func(t *testing.T) {
			request := &http.Request{RemoteAddr: test.peer, Header: http.Header{"X-Forwarded-For": {test.forwardedFor}}}

			assert.Equal(t, test.expected, getClientAddress(request, trustedProxies).String())
		})
	}
}
