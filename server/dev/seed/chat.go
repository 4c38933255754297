package seed

import "context"

func (s *seeder) createConversations(context.Context) {}
