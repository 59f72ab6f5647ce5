import {
  contactSchema,
  deletionPlanSchema,
  newContactSchema,
  newSavedPlaceSchema,
  savedPlaceSchema,
  userSchema,
  userStatsSchema,
} from '../schemas/account';
import { byIdSchema, emptySchema, pageOf } from '../schemas/common';
import type { Endpoints } from './endpoint';

export const profileEndpoints = {
  getStats: {
    summary: 'Trips taken and money saved by sharing',
    method: 'get',
    path: '/me/stats',
    input: emptySchema,
    reply: userStatsSchema,
  },
  setPhoto: {
    summary: 'Replace the profile photo',
    method: 'put',
    path: '/me/photo',
    input: emptySchema,
    reply: userSchema,
    takesPhoto: true,
    limit: 'upload',
  },
  removePhoto: {
    summary: 'Remove the profile photo',
    method: 'delete',
    path: '/me/photo',
    input: emptySchema,
    reply: userSchema,
  },
  listSavedPlaces: {
    summary: 'Home, Work and other saved places',
    method: 'get',
    path: '/me/places',
    input: emptySchema,
    reply: pageOf(savedPlaceSchema),
  },
  savePlace: {
    summary: 'Save a place, replacing the one of the same kind and name',
    method: 'post',
    path: '/me/places',
    input: newSavedPlaceSchema,
    reply: savedPlaceSchema,
  },
  removeSavedPlace: {
    summary: 'Forget a saved place',
    method: 'delete',
    path: '/me/places/:id',
    input: byIdSchema,
    reply: emptySchema,
  },
  listContacts: {
    summary: 'Emergency contacts',
    method: 'get',
    path: '/me/contacts',
    input: emptySchema,
    reply: pageOf(contactSchema),
  },
  addContact: {
    summary: 'Add an emergency contact',
    method: 'post',
    path: '/me/contacts',
    input: newContactSchema,
    reply: contactSchema,
  },
  removeContact: {
    summary: 'Remove an emergency contact',
    method: 'delete',
    path: '/me/contacts/:id',
    input: byIdSchema,
    reply: emptySchema,
  },
  getDeletionPlan: {
    summary: 'What deleting the account would do',
    method: 'get',
    path: '/me/deletion',
    input: emptySchema,
    reply: deletionPlanSchema,
  },
  deleteMe: {
    summary: 'Delete the account',
    method: 'delete',
    path: '/me',
    input: emptySchema,
    reply: userSchema,
  },
} satisfies Endpoints;
