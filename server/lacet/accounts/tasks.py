from celery import shared_task

from lacet.accounts.purge import purge_deleted_accounts, purge_expired_credentials


@shared_task
def purge_deleted_accounts_task() -> None:
    purge_deleted_accounts()


@shared_task
def purge_expired_credentials_task() -> None:
    purge_expired_credentials()
