package routing

import (
	"net/http"
	"net/netip"
	"slices"
	"strings"

	"foyer/internal/authz"
)

// IdentifyClient adds an authz.Client to each request's context.
func IdentifyClient(trustedProxies []netip.Prefix, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		client := authz.Client{Address: getClientAddress(r, trustedProxies), BearerToken: getBearerToken(r)}
		next.ServeHTTP(w, r.WithContext(authz.WithClient(r.Context(), client)))
	})
}

// getClientAddress follows X-Forwarded-For from the right, for as long as each hop was reported by
// a trusted proxy.
func getClientAddress(r *http.Request, trustedProxies []netip.Prefix) netip.Addr {
	peer, _ := netip.ParseAddrPort(r.RemoteAddr)
	address := peer.Addr().Unmap()
	hops := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, hop := range slices.Backward(hops) {
		if !slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(address) }) {
			break
		}
		forwarded, err := netip.ParseAddr(strings.TrimSpace(hop))
		if err != nil {
			break
		}
		address = forwarded.Unmap()
	}
	return address
}

// getBearerToken also reads the subprotocols "bearer, <token>" of a WebSocket handshake.
func getBearerToken(r *http.Request) string {
	if token, ok := strings.CutPrefix(r.Header.Get("Authorization"), "Bearer "); ok {
		return token
	}
	_, token, _ := strings.Cut(r.Header.Get("Sec-WebSocket-Protocol"), ",")
	return strings.TrimSpace(token)
}
