// Package conformance holds the tests that cover every operation of the OpenAPI document.
package conformance
