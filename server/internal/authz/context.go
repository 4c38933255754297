package authz

import (
	"context"
	"net/netip"
)

// Client is what is known about the sender of a request before authentication.
type Client struct {
	Address     netip.Addr
	BearerToken string
}

type (
	actorKey  struct{}
	clientKey struct{}
)

// WithActor returns a context that carries actor.
func WithActor(ctx context.Context, actor *Actor) context.Context {
	return context.WithValue(ctx, actorKey{}, actor)
}

// GetActor returns the signed-in user. It panics in an operation that requires no session.
func GetActor(ctx context.Context) *Actor {
	return ctx.Value(actorKey{}).(*Actor)
}

// WithClient returns a context that carries client.
func WithClient(ctx context.Context, client Client) context.Context {
	return context.WithValue(ctx, clientKey{}, client)
}

// GetClient returns the sender of the request.
func GetClient(ctx context.Context) Client {
	return ctx.Value(clientKey{}).(Client)
}
