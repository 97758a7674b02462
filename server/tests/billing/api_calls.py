async def submit_receipt(client, receipt, store="app_store"):
    return await client.post("/billing/purchases", json={"store": store, "receipt": receipt})


async def get_account(client):
    return (await client.get("/me")).json()
