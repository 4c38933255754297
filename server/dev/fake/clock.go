// Package fake holds the stand-ins that the dev entry point and the tests hand to the server.
package fake

import (
	"sync/atomic"
	"time"
)

// Clock runs at normal speed with an adjustable offset.
type Clock struct {
	offset atomic.Int64
}

// Now returns the shifted time.
func (c *Clock) Now() time.Time { return time.Now().Add(time.Duration(c.offset.Load())) }

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) { c.offset.Add(int64(duration)) }

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) { c.offset.Store(int64(time.Until(instant))) }
