import { router } from 'expo-router';

/** Opens the contact form with `query` as the name, or as the number when it has no letters. */
export function openNewContact(query: string): void {
  const text = query.trim();
  const params = /\p{L}/u.test(text) ? { name: text } : { phoneNumber: text };
  router.navigate({ pathname: '/contact/new', params });
}
