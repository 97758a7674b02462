"""A loopback HTTP server with Google's token, key and subscription endpoints."""

import json
import time
from http.server import BaseHTTPRequestHandler, HTTPServer
from urllib.parse import parse_qs

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

GOOGLE_KEY = rsa.generate_private_key(65537, 2048)
SERVICE_ACCOUNT_KEY = rsa.generate_private_key(65537, 2048)
PUSH_AUDIENCE = "earmark-notifications"
PUSH_SENDER_EMAIL = "push@example.com"
ACCESS_TOKEN = "access-token"
SUBSCRIPTIONS_PATH = (
    "/androidpublisher/v3/applications/com.earmark.app/purchases/subscriptionsv2/tokens/"
)


def sign_push_token(key=GOOGLE_KEY, **claims):
    defaults = {
        "iss": "https://accounts.google.com",
        "aud": PUSH_AUDIENCE,
        "email": PUSH_SENDER_EMAIL,
        "email_verified": True,
        "exp": time.time() + 60,
    }
    return jwt.encode(defaults | claims, jwt.Key.load(key, "RS256"), headers={"kid": "1"})


class GoogleHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        form = parse_qs(self.rfile.read(int(self.headers["Content-Length"])).decode())
        key = jwt.Key.load(SERVICE_ACCOUNT_KEY.public_key(), "RS256")
        audience = f"{self.server.url}/token"
        jwt.decode(form["assertion"][0], key, ["RS256"], audience=audience)
        self.server.token_request_count += 1
        self.send_json(200, {"access_token": ACCESS_TOKEN, "expires_in": 3599})

    def do_GET(self):
        subscription = self.server.subscriptions.get(self.path.removeprefix(SUBSCRIPTIONS_PATH))
        if self.path == "/keys":
            key = RSAAlgorithm.to_jwk(GOOGLE_KEY.public_key(), as_dict=True)
            self.send_json(200, {"keys": [key | {"kid": "1"}]})
        elif not self.server.is_available:
            self.send_json(503, {})
        elif self.headers["Authorization"] != f"Bearer {ACCESS_TOKEN}":
            self.send_json(401, {})
        else:
            self.send_json(200 if subscription else 400, subscription)

    def send_json(self, status_code, body):
        self.send_response(status_code)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())


class GoogleServer(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), GoogleHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.subscriptions = {}
        self.is_available = True
        self.token_request_count = 0
