import type { ApiErrorCode } from '@/lib/api/errors';

export const errors = {
  title: 'Chargement impossible',
  unexpected: 'Un problème est survenu. Réessayez.',
  network_error: 'Connexion impossible. Vérifiez votre réseau, puis réessayez.',
  validation_failed: 'Certaines informations ne sont pas valides. Vérifiez-les, puis réessayez.',
  bad_request: 'Cette demande n’a pas abouti. Réessayez, ou mettez Lacet à jour.',
  unauthorized: 'Votre connexion a expiré. Reconnectez-vous.',
  account_deleted: 'Ce compte a été supprimé.',
  not_found: 'Cet élément n’existe plus.',
  method_not_allowed: 'Cette action n’est plus proposée. Mettez Lacet à jour.',
  payload_too_large: 'Fichier trop volumineux',
  rate_limited: 'Trop de demandes à la suite. Patientez quelques minutes, puis réessayez.',
  internal_error: 'Un problème est survenu de notre côté. Réessayez dans un instant.',
  service_unavailable: 'Lacet est momentanément indisponible. Réessayez dans un instant.',
  email_code_invalid: 'Ce code n’est pas le bon. Vérifiez le dernier e-mail reçu.',
  email_code_expired: 'Ce code a expiré. Demandez-en un nouveau.',
  email_code_attempts_exceeded: 'Trop d’essais avec ce code. Demandez-en un nouveau.',
  email_delivery_failed: 'L’e-mail n’a pas pu partir. Réessayez dans un instant.',
  social_token_invalid: 'La connexion n’a pas abouti. Réessayez, ou recevez un code par e-mail.',
  social_provider_unavailable:
    'Ce mode de connexion ne répond pas. Recevez plutôt un code par e-mail.',
  route_conflict:
    'Ce parcours a aussi été modifié sur un autre appareil. Les deux versions sont conservées.',
  route_not_available: 'Parcours indisponible',
  media_not_owned: 'Une photo ou un fichier est introuvable. Retirez cet élément, puis réessayez.',
  media_invalid: 'Ce fichier est illisible. Choisissez-en un autre.',
  media_quota_exceeded: 'Votre espace photo est plein. Supprimez des photos pour en ajouter.',
  snap_no_way_nearby: 'Aucun sentier près de ce point.',
  snap_no_connection: 'Aucun sentier ne relie ces deux points.',
  snap_leg_too_long: 'Ces deux points sont trop éloignés. Ajoutez un point entre eux.',
  tile_source_unavailable: 'Le fond de carte ne répond pas. Réessayez dans un instant.',
} satisfies Record<ApiErrorCode | 'title' | 'unexpected', string>;
