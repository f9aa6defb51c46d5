import sql, { join } from 'sql-template-tag';
import { USER_SUMMARY } from './users.js';
import { canSeeUser } from './visibility.js';

/** A condition on the `stores` row in scope. A store is hidden with its owner. */
export function canSeeStore(viewerId) {
  return sql`(NOT stores.is_hidden AND (SELECT ${canSeeUser(viewerId)} FROM users WHERE users.id = stores.owner_id))`;
}

/** What a store's card shows, for the `stores` row in scope. */
export const STORE_CARD = sql`
  'store' AS kind, stores.id, stores.owner_id AS "ownerUserId", stores.name, stores.address,
  stores.area_name AS "areaName", stores.lat, stores.lng, stores.timezone, stores.hours,
  stores.game_types AS "gameTypes", stores.is_verified AS verified`;

const EDITABLE_COLUMNS = sql`name, address, area_name, lat, lng, timezone, hours, game_types, private_phone`;

function listEditableValues({ name, address, areaName, lat, lng, timezone, hours, gameTypes, privatePhone }) {
  return join([name, address, areaName, lat, lng, timezone, hours, gameTypes, privatePhone]);
}

/** Resolves to undefined when the owner already has a store. */
export function insertStore(database, { store, ownerId, now }) {
  return database.queryRow(sql`
    INSERT INTO stores (owner_id, created_at, ${EDITABLE_COLUMNS})
    VALUES (${ownerId}, ${now}, ${listEditableValues(store)}) ON CONFLICT (owner_id) DO NOTHING RETURNING id`);
}

export function updateStoreFields(database, store) {
  return database.execute(sql`
    UPDATE stores SET (${EDITABLE_COLUMNS}) = (${listEditableValues(store)}) WHERE id = ${store.id}`);
}

export function deleteStoreRow(database, storeId) {
  return database.execute(sql`DELETE FROM stores WHERE id = ${storeId}`);
}

export function lockStore(transaction, storeId) {
  return transaction.execute(sql`SELECT FROM stores WHERE id = ${storeId} FOR NO KEY UPDATE`);
}

export function lockStoreByOwner(transaction, ownerId) {
  return transaction.queryRow(sql`SELECT id FROM stores WHERE owner_id = ${ownerId} FOR NO KEY UPDATE`);
}

export function findVisibleStore(database, { storeId, viewerId }) {
  return database.queryRow(sql`
    SELECT ${STORE_CARD}, owner_id = ${viewerId} AS "isOwner", private_phone AS "privatePhone",
      (SELECT ${USER_SUMMARY} FROM users WHERE users.id = stores.owner_id) AS owner,
      (SELECT count(*) FROM store_follows WHERE store_id = stores.id) AS "followerCount",
      EXISTS (SELECT FROM store_follows WHERE store_id = stores.id AND user_id = ${viewerId}) AS "isFollowing"
    FROM stores WHERE id = ${storeId} AND ${canSeeStore(viewerId)}`);
}

export function findOwnStoreCard(database, ownerId) {
  return database.queryRow(sql`SELECT ${STORE_CARD} FROM stores WHERE owner_id = ${ownerId} AND NOT is_hidden`);
}

export function listFollowedStores(database, { viewerId, limit }) {
  return database.queryRows(sql`
    SELECT ${STORE_CARD} FROM store_follows JOIN stores ON stores.id = store_follows.store_id
    WHERE store_follows.user_id = ${viewerId} AND ${canSeeStore(viewerId)}
    ORDER BY normalize_name(stores.name), stores.id LIMIT ${limit}`);
}

export async function listFollowerIds(database, storeId) {
  const rows = await database.queryRows(sql`SELECT user_id AS "userId" FROM store_follows WHERE store_id = ${storeId}`);
  return rows.map((row) => row.userId);
}

export function insertFollow(database, { storeId, userId, now }) {
  return database.execute(sql`
    INSERT INTO store_follows (store_id, user_id, created_at) VALUES (${storeId}, ${userId}, ${now})
    ON CONFLICT DO NOTHING`);
}

export function deleteFollow(database, { storeId, userId }) {
  return database.execute(sql`DELETE FROM store_follows WHERE store_id = ${storeId} AND user_id = ${userId}`);
}

export function deleteFollowsByUser(database, userId) {
  return database.execute(sql`DELETE FROM store_follows WHERE user_id = ${userId}`);
}
