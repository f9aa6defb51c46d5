// Each `message` is shown to the user.

/** The server understood the request and refused it. */
export class RefusalError extends Error {
  constructor({ status, error, message, fields }) {
    super(message);
    this.status = status;
    this.code = error;
    this.fields = fields;
  }
}

/** The request got no response. */
export class NetworkError extends Error {
  constructor({ isOffline }) {
    super(isOffline ? "You're offline" : 'Can’t reach Tablemoot. Check your connection and try again.');
  }
}

export class ServerError extends Error {
  constructor(message = 'Something went wrong on our side. Try again.') {
    super(message);
  }
}
