// Package faults holds the slow tests of crashes, outages and restores. They need the build tag
// "faults".
package faults
