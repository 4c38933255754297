package auth

import (
	"crypto/rand"
	"math/big"
	"strings"
	"time"
	"unicode"

	"github.com/samber/lo"
)

const (
	// DefaultInvitationLifetime applies when the issuer chooses no expiry.
	DefaultInvitationLifetime = 30 * 24 * time.Hour

	codeAlphabet = "ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789"
	codeLength   = 8
)

// GenerateCode returns 8 random characters from A–Z and 2–9.
func GenerateCode() string {
	code := make([]byte, codeLength)
	for index := range code {
		code[index] = codeAlphabet[lo.Must(rand.Int(rand.Reader, big.NewInt(int64(len(codeAlphabet))))).Int64()]
	}
	return string(code)
}

// NormalizeCode converts a typed code to upper case and removes spaces and hyphens.
func NormalizeCode(input string) string {
	isSeparator := func(character rune) bool { return unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) }
	return strings.ToUpper(strings.Join(strings.FieldsFunc(input, isSeparator), ""))
}
