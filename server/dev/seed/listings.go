package seed

import "context"

func (s *seeder) createListings(context.Context) {}
