<section class="card translucent">
  <h2>Have a Pro subscription?</h2>
  <p>
    Deleting your account doesn’t cancel it. The App Store or Google Play keeps billing you until
    you cancel in your store account.
  </p>
</section>
