import { sendRequest } from '../client';
import type {
  CreateListingRequest,
  Listing,
  ListingPage,
  ListingSubscriptionList,
  QueryParams,
  RemoveListingRequest,
  ReserveListingRequest,
  SetListingSubscriptionRequest,
  UpdateListingRequest,
} from '../types';

export function listListings(params: QueryParams<'listListings'>): Promise<ListingPage> {
  return sendRequest({ url: '/listings', params });
}

export function getListing(id: string): Promise<Listing> {
  return sendRequest({ url: `/listings/${id}` });
}

export function createListing(data: CreateListingRequest): Promise<Listing> {
  return sendRequest({ method: 'POST', url: '/listings', data });
}

export function updateListing(id: string, data: UpdateListingRequest): Promise<Listing> {
  return sendRequest({ method: 'PUT', url: `/listings/${id}`, data });
}

export function deleteListing(id: string): Promise<void> {
  return sendRequest({ method: 'DELETE', url: `/listings/${id}` });
}

export function reserveListing(id: string, data: ReserveListingRequest): Promise<Listing> {
  return sendRequest({ method: 'PUT', url: `/listings/${id}/reservation`, data });
}

export function closeListing(id: string): Promise<Listing> {
  return sendRequest({ method: 'POST', url: `/listings/${id}/close` });
}

export function reopenListing(id: string): Promise<Listing> {
  return sendRequest({ method: 'POST', url: `/listings/${id}/reopen` });
}

export function removeListing(id: string, data: RemoveListingRequest): Promise<Listing> {
  return sendRequest({ method: 'POST', url: `/listings/${id}/remove`, data });
}

export function listListingSubscriptions(): Promise<ListingSubscriptionList> {
  return sendRequest({ url: '/listing-subscriptions' });
}

export function setListingSubscription(
  data: SetListingSubscriptionRequest,
): Promise<ListingSubscriptionList> {
  return sendRequest({ method: 'PUT', url: '/listing-subscriptions', data });
}
