// Package conformance holds the tests that cover every operation of the OpenAPI document, and the
// product's input limits.
package conformance
