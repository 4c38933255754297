// Package config reads and checks the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"net/netip"
	"reflect"
	"slices"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

// Settings are the values that request handlers and jobs need.
type Settings struct {
	JWTSecret string `env:"JWT_SECRET,notEmpty"`
	// PublicURL has no trailing slash.
	PublicURL             string         `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies        []netip.Prefix `env:"TRUSTED_PROXIES"`
	UrgentEscalationDelay time.Duration  `env:"URGENT_ESCALATION_DELAY" envDefault:"15m"`
}

// Database is the configuration of the commands that only use PostgreSQL.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Server is the configuration of "foyer serve".
type Server struct {
	Settings
	Database
	StorageURL  string `env:"STORAGE_URL,notEmpty"`
	HTTPAddress string `env:"HTTP_ADDR" envDefault:":8080"`
	// MetricsAddress is empty when metrics are off.
	MetricsAddress string `env:"METRICS_ADDR"`
	TLSCertFile    string `env:"TLS_CERT_FILE"`
	TLSKeyFile     string `env:"TLS_KEY_FILE"`
}

// LoadDatabase reads DATABASE_URL.
func LoadDatabase() (Database, error) {
	return env.ParseAs[Database]()
}

// LoadServer reads the configuration. Its error names every missing or invalid variable.
func LoadServer() (Server, error) {
	server, err := env.ParseAsWithOptions[Server](env.Options{
		FuncMap: map[reflect.Type]env.ParserFunc{reflect.TypeFor[[]netip.Prefix](): parseNetworks},
	})
	server.PublicURL = strings.TrimSuffix(server.PublicURL, "/")

	problems := []error{err}
	if server.JWTSecret != "" && len(server.JWTSecret) < minJWTSecretBytes {
		problems = append(problems, fmt.Errorf("JWT_SECRET is shorter than %d bytes", minJWTSecretBytes))
	}
	if server.PublicURL != "" && !strings.HasPrefix(server.PublicURL, "https://") {
		problems = append(problems, errors.New("PUBLIC_URL does not start with https://"))
	}
	if scheme, _, _ := strings.Cut(server.StorageURL, "://"); !slices.Contains([]string{"", "file", "s3"}, scheme) {
		problems = append(problems, errors.New("STORAGE_URL does not start with file:// or s3://"))
	}
	if (server.TLSCertFile == "") != (server.TLSKeyFile == "") {
		problems = append(problems, errors.New("TLS_CERT_FILE and TLS_KEY_FILE must be set together"))
	}
	if server.TLSCertFile == "" && len(server.TrustedProxies) == 0 {
		problems = append(problems, errors.New("set TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES"))
	}
	return server, errors.Join(problems...)
}

// parseNetworks reads a comma-separated list of addresses and CIDR ranges.
func parseNetworks(list string) (any, error) {
	var networks []netip.Prefix
	for entry := range strings.SplitSeq(list, ",") {
		entry = strings.TrimSpace(entry)
		if address, err := netip.ParseAddr(entry); err == nil {
			entry = netip.PrefixFrom(address, address.BitLen()).String()
		}
		network, err := netip.ParsePrefix(entry)
		if err != nil {
			return nil, fmt.Errorf("TRUSTED_PROXIES entry %q is not an IP address or a CIDR range", entry)
		}
		networks = append(networks, network)
	}
	return networks, nil
}
